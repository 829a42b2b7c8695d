import { BackHandler, TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

// react-native-web lacks these two phone APIs, which the sheets call.
TextInput.State.currentlyFocusedInput = () => null;
BackHandler.addEventListener = () => ({ remove() {} });

// Phones detach inactive tabs by default; the browser leaves them focusable.
enableScreens();

// A browser scrolls an `overflow: hidden` element to reveal a focused child, which displaces a
// sheet that is still opening. `clip` cannot be scrolled, like a phone's view.
const styleElement = document.createElement('style');
styleElement.textContent = 'div[style*="overflow: hidden"] { overflow: clip !important; }';
document.head.append(styleElement);
