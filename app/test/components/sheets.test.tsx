import { render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { SheetWindow } from '../../src/components/SheetWindow';

function Sheet({ name, children }) {
  return (
    <SheetWindow label={name} onRequestClose={() => undefined}>
      <Text>{name}</Text>
      {children}
    </SheetWindow>
  );
}

const countModals = () => screen.container.queryAll(({ type }) => type === 'Modal').length;
const shown = (name) => screen.findByText(name, {}, { timeout: 20_000 });

test('iOS has one modal for sheets that are nested or side by side, and the next sheet gets it in turn', async () => {
  await render(
    <>
      <Sheet name="Editor">
        <Sheet name="Picker" />
      </Sheet>
      <Sheet name="Question" />
    </>,
  );
  await shown('Picker');
  await shown('Question');
  expect(countModals()).toBe(Platform.OS === 'ios' ? 1 : 3);

  await screen.rerender(<Sheet key="next" name="Invite code" />);
  await shown('Invite code');
  expect(countModals()).toBe(1);
});
