import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { render } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { Sheet } from '../../app/components/feedback/Sheet';
import '../../app/i18n';

afterEach(() => jest.restoreAllMocks());

test("Android's back button closes the sheet", () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheet title="Filtros" onClose={onClose} />);
  const [, pressBack] = addListener.mock.lastCall;

  const isHandled = pressBack();

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('unmounting dismisses the modal', () => {
  const dismiss = jest.spyOn(BottomSheetModal.prototype, 'dismiss');
  const { unmount } = render(<Sheet title="Filtros" onClose={jest.fn()} />);

  unmount();

  expect(dismiss).toHaveBeenCalledTimes(1);
});
