import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// Hermes has none of these, so a use of one must fail here too.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat']) {
  delete Intl[name];
}

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock never reports the dismissal that iOS reports.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useRef } = jest.requireActual('react');
  function Modal({ visible, onDismiss, children }) {
    const wasVisible = useRef(false);
    useEffect(() => {
      if (wasVisible.current && !visible) onDismiss?.();
      wasVisible.current = visible;
    });
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 100 }),
  };
});
