import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { useUnsavedGuard } from '@/components/form/useUnsavedGuard';
import { DataTable } from '@/components/ui/DataTable';
import { toast } from '@/components/ui/Toast';
import { Frame } from './Frame';
import { Screen } from './Screen';
import { SECTIONS } from './sections';
import { Shell } from './Shell';

function Editor() {
  useUnsavedGuard(true);
  return <Screen title="Edit" back="/" />;
}

const routes = {
  _layout: () => (
    <Shell>
      <Frame sections={SECTIONS} storeName="Corner shop" />
    </Shell>
  ),
  index: () => <Screen title="Welcome" />,
  stock: () => (
    <Screen title="Levels" scroll={false}>
      <DataTable items={['Milk']} keyOf={String} columns={[]} phoneRow={(title) => ({ title })} />
    </Screen>
  ),
  edit: Editor,
};

const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

async function start() {
  renderRouter(routes);
  await screen.findByText('Welcome');
}

test('tabs move among sections without piling up screens', async () => {
  await start();
  await press('Stock');
  expect(screen.getByText('Milk')).toBeOnTheScreen();
  await press('Home');
  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
});

test('going back from unsaved changes asks first', async () => {
  await start();
  await act(async () => router.push('/edit'));
  await press('Back');
  await press('Keep editing');
  expect(screen).toHavePathname('/edit');
  await press('Back');
  await press('Discard');
  expect(screen).toHavePathname('/');
});

test("a toast's action can be pressed", async () => {
  const onPress = jest.fn();
  await start();
  await act(async () => toast.info('Milk removed', { label: 'Undo', onPress }));
  await press('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Milk removed')).toBeNull();
});
