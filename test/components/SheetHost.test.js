import { render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Sheet } from '../../app/components/feedback/Sheet';
import { SheetHost } from '../../app/components/feedback/SheetHost';
import '../../app/i18n';

// The library's mock draws a sheet in place. This one uses its portal and `containerComponent`.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
  const mock = jest.requireActual('@gorhom/bottom-sheet/mock');
  class BottomSheetModal extends mock.BottomSheetModal {
    render() {
      const { containerComponent: Container, children } = this.props;
      return (
        <Portal>
          <Container>{children}</Container>
        </Portal>
      );
    }
  }
  return { ...mock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
});

function ScreenWithSheets({ titles }) {
  return (
    <SheetHost>
      <Text>Explorar</Text>
      {titles.map((title) => (
        <Sheet key={title} title={title} onClose={jest.fn()} />
      ))}
    </SheetHost>
  );
}

/** Testing Library's own check also obeys `accessibilityViewIsModal`, which Android ignores. */
function isHiddenFromTalkBack(text) {
  let element = screen.getByText(text, { includeHiddenElements: true });
  while (element && element.props.importantForAccessibility !== 'no-hide-descendants') {
    element = element.parent;
  }
  return element !== null;
}

async function renderSheets(titles) {
  render(<ScreenWithSheets titles={titles} />);
  await screen.findByText(titles.at(-1), { includeHiddenElements: true });
}

test('an open sheet hides the screen from TalkBack', async () => {
  await renderSheets(['Filtros']);

  expect(isHiddenFromTalkBack('Explorar')).toBe(true);
  expect(isHiddenFromTalkBack('Filtros')).toBe(false);
});

test('a second sheet hides the first from TalkBack', async () => {
  await renderSheets(['Filtros', 'Marca']);

  expect(isHiddenFromTalkBack('Filtros')).toBe(true);
  expect(isHiddenFromTalkBack('Marca')).toBe(false);
});

test('closing the second sheet reveals only the first', async () => {
  await renderSheets(['Filtros', 'Marca']);

  screen.rerender(<ScreenWithSheets titles={['Filtros']} />);

  await waitFor(() => expect(isHiddenFromTalkBack('Filtros')).toBe(false));
  expect(isHiddenFromTalkBack('Explorar')).toBe(true);
});

test('closing the last sheet reveals the screen', async () => {
  await renderSheets(['Filtros']);

  screen.rerender(<ScreenWithSheets titles={[]} />);

  await waitFor(() => expect(isHiddenFromTalkBack('Explorar')).toBe(false));
});
