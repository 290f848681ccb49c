import { act, renderHook } from '@testing-library/react-native';

import { flushRequests, openComposer, renderCommunity } from './renderCommunity';

import { advanceTime, typeText } from '@/__tests__/support/renderApp';
import { CommunityRoot } from '@/components/community/CommunityRoot';
import { useDeleteCommunityData } from '@/components/community/useDeleteCommunityData';
import { ServicesContext } from '@/lib/core/services/context';
import { RecordStoreContext } from '@/lib/core/store/hooks';
import { RecordStore } from '@/lib/core/store/recordStore';

test('leaves no post, draft or token on the phone and revokes the identity', async () => {
  const { server, services, storage, secretStorage, unmount } = await renderCommunity();
  await openComposer();
  await typeText('Your post', 'Unsent words');
  await advanceTime(2000);
  unmount();
  const readStorage = async () =>
    JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
  expect(await readStorage()).toMatch(/^(?=.*Post 1)(?=.*Unsent words)/);

  const store = new RecordStore(storage, services.clock);
  await store.load();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <RecordStoreContext value={store}>
        <CommunityRoot>{children}</CommunityRoot>
      </RecordStoreContext>
    </ServicesContext>
  );
  const { result } = renderHook(useDeleteCommunityData, { wrapper });
  await flushRequests();
  await act(() => result.current());
  await advanceTime(2000);

  expect(await readStorage()).not.toMatch(/Post 1|Unsent words|community\/cache/);
  expect(await secretStorage.getAllKeys()).toEqual([]);
  expect(server.validTokens.size).toBe(0);
});
