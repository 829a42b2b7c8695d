import { BackHandler, TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

// react-native-web lacks these two phone APIs, which the sheets call.
TextInput.State.currentlyFocusedInput = () => null;
BackHandler.addEventListener = () => ({ remove() {} });

// Phones detach inactive tabs by default; the browser leaves them focusable.
enableScreens();

function addStyleRule(rule) {
  document.head.append(Object.assign(document.createElement('style'), { textContent: rule }));
}

// A browser scrolls an `overflow: hidden` element to reveal a focused child, which displaces a
// sheet that is still opening. `clip` cannot be scrolled, like a phone's view.
addStyleRule('div[style*="overflow: hidden"] { overflow: clip !important; }');

// A phone keeps the layout of a detached screen. The browser's `display: none` would make a
// FlashList measure its rows as empty and lose its scroll offset.
addStyleRule('div[style*="display: none"] { display: flex !important; visibility: hidden; }');
