import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';

import { createDevServices } from './entry/devServices';
import { createNoticeStore, DevNotice } from './entry/DevNotice';

const noticeStore = createNoticeStore();
const services = createDevServices((notice) => noticeStore.setState({ notice }));

registerRootComponent(function DevRoot(): ReactElement {
  return (
    <>
      <App services={services} />
      <DevNotice store={noticeStore} />
    </>
  );
});
