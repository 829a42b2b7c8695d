import { BackHandler, TextInput } from 'react-native';

// react-native-web lacks these two phone APIs, which the sheets call.
TextInput.State.currentlyFocusedInput = () => null;
BackHandler.addEventListener = () => ({ remove() {} });
