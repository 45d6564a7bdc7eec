import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { ServicesContext, type Services } from '@/lib/services';
import { createStore } from '@/lib/store/create-store';
import { watchDevice } from '@/lib/store/watch-device';
import { Appearance } from './Appearance';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [{ store }] = useState(() => createStore(services));
  useEffect(() => watchDevice(store), [store]);
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <Appearance>{children}</Appearance>
      </Provider>
    </ServicesContext>
  );
}
