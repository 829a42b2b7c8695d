// A browser shrinks a Text in a row, down to its longest word. A phone shrinks it only with
// `flexShrink`, and then breaks words. `:where` lets a Text's own style override the rule.
const styleElement = document.createElement('style');
styleElement.textContent = `
  :where([dir="auto"]:not(input, textarea)) { flex-shrink: 0; min-width: 0; max-width: 100%; }
`;
document.head.append(styleElement);
