import type {Store} from '@reduxjs/toolkit';
import {useEffect, useState} from 'react';
import type {DeviceCapabilities} from '../capabilities/DeviceCapabilities';
import {createStore} from '../redux/createStore';
import {createServices, type Services} from '../services/createServices';
import {convertToFailure, type Failure} from '../services/errors';

type Startup =
  | {status: 'loading'}
  | {status: 'failed'; failure: Failure; retryStartup(): void}
  | {status: 'ready'; services: Services; store: Store};

export function useStartup(capabilities: DeviceCapabilities): Startup {
  const [startup, setStartup] = useState<Startup>({status: 'loading'});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const servicesPromise = createServices(capabilities);
    servicesPromise.then(
      services => setStartup({status: 'ready', services, store: createStore(services)}),
      error =>
        setStartup({
          status: 'failed',
          failure: convertToFailure(error),
          retryStartup: () => setAttemptCount(attemptCount + 1),
        }),
    );
    return () => {
      servicesPromise.then(
        services => services.stopServices(),
        () => {},
      );
    };
  }, [capabilities, attemptCount]);

  return startup;
}
