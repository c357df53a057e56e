import { useDeleteLibrary, useLibraries, useLoadLibrary, useSaveLibrary } from './libraries';
import { useCurrentNotice } from './notices';
import { advanceTime } from '../testing/device';
import { createErrorBody, createLibrary } from '../testing/factories';
import { MockApi } from '../testing/mockApi';
import { renderHookWithProviders } from '../testing/renderHookWithProviders';

function renderLibraries(editedLibraryId?: string) {
  const api = new MockApi();
  api.onGet('/libraries').reply(200, [createLibrary()]);
  return renderHookWithProviders(
    () => ({
      names: useLibraries().data?.map(({ name }) => name),
      saveLibrary: useSaveLibrary(editedLibraryId).mutate,
      deleteLibrary: useDeleteLibrary('library-1').mutate,
      message: useCurrentNotice().notice?.message,
    }),
    { api },
  );
}

test('a new library heads the list at once', async () => {
  const { api, result, runAction } = await renderLibraries();
  api.onPost('/libraries').reply(200, createLibrary({ id: 'library-2', name: 'Site risks' }));
  await runAction(({ saveLibrary }) => saveLibrary({ name: 'Site risks', risks: [] }));
  expect(result.current.names).toEqual(['Site risks', 'Our risks']);
});

test('an edited library replaces its row', async () => {
  const { api, result, runAction } = await renderLibraries('library-1');
  api.onPut('/libraries/library-1').reply(200, createLibrary({ name: 'Site risks' }));
  await runAction(({ saveLibrary }) => saveLibrary({ name: 'Site risks', risks: [] }));
  expect(result.current.names).toEqual(['Site risks']);
});

test('a deleted library goes from the list', async () => {
  const { api, result, runAction } = await renderLibraries();
  api.onDelete('/libraries/library-1').reply(204);
  await runAction(({ deleteLibrary }) => deleteLibrary());
  expect(result.current.names).toEqual([]);
});

test('a library in use stays listed, with a notice', async () => {
  const { api, result, runAction } = await renderLibraries();
  api
    .onDelete('/libraries/library-1')
    .reply(409, createErrorBody('library_in_use', 'Library in use'));
  await runAction(({ deleteLibrary }) => deleteLibrary());
  expect(result.current).toMatchObject({ names: ['Our risks'], message: 'Library in use' });
});

test.each([
  [true, 'Renamed elsewhere'],
  [false, 'Our risks'],
])(
  'with isReachable %s, loading a cached library gives "%s"',
  async (isReachable, expectedName) => {
    const { api, result, runAction } = await renderHookWithProviders(useLoadLibrary);
    const loadLibrary = () => runAction(({ mutate }) => mutate({ libraryId: 'library-1' }));
    api.onGet('/libraries/library-1').reply(200, createLibrary());
    await loadLibrary();
    await advanceTime(60_000);
    api.onGet('/libraries/library-1').reply(200, createLibrary({ name: 'Renamed elsewhere' }));
    api.isReachable = isReachable;

    await loadLibrary();

    expect(result.current.data?.name).toBe(expectedName);
  },
);
