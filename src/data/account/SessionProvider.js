import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {AccountProvider} from './AccountProvider';
import {ServicesContext, SessionStoreContext} from './contexts';
import {createSessionStore} from './createSessionStore';

export function SessionProvider({services, children}) {
  const [sessionStore] = useState(() => createSessionStore(services));
  const {account, loadError} = useStore(sessionStore);

  useEffect(() => {
    sessionStore.getState().restoreSession();
    return () => {
      sessionStore.getState().account?.close();
    };
  }, [sessionStore]);

  useEffect(() => {
    const {connectivity, lifecycle} = services;
    onlineManager.setEventListener(setOnline => {
      setOnline(connectivity.isOnline());
      return connectivity.subscribe(() => setOnline(connectivity.isOnline()));
    });
    focusManager.setEventListener(notifyFocus =>
      lifecycle.subscribeToForeground(() => notifyFocus()),
    );
  }, [services]);

  useEffect(() => {
    const {retryRevocations} = sessionStore.getState();
    retryRevocations();
    const unsubscribeFunctions = [
      services.connectivity.subscribe(retryRevocations),
      services.lifecycle.subscribeToForeground(retryRevocations),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [services, sessionStore]);

  if (loadError) {
    throw loadError;
  }

  return (
    <ServicesContext value={services}>
      <SessionStoreContext value={sessionStore}>
        {account ? (
          <AccountProvider key={account.userId} account={account}>
            {children}
          </AccountProvider>
        ) : (
          children
        )}
      </SessionStoreContext>
    </ServicesContext>
  );
}
