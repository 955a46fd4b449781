import {configure} from '@testing-library/react-native';
import './setupNode';

configure({asyncUtilTimeout: 20_000});

/** Development warnings that React Navigation's stack and the bottom sheet library trigger. */
const LIBRARY_WARNINGS =
  /InteractionManager has been deprecated|should only be used on the web|scrollable node handle/;

const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.test(message)) {
    printWarning(message, ...details);
  }
};

// The app runs against a real server, so updates arrive outside act(), as they do on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
