export { Header, TabHeader } from './Header';
export { Screen } from './Screen';
export { StickyFooter } from './StickyFooter';
