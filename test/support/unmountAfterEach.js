import { cleanup } from '@testing-library/react-native/pure';

// The library's own cleanup yields to the event loop first, where a list's pending timer would
// update it outside act(). Hooks run in order, so setup.js imports this file before the library.
afterEach(() => cleanup());
