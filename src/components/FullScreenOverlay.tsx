import {Portal, PortalHost} from '@gorhom/portal';
import type {ReactElement, ReactNode} from 'react';

const HOST_NAME = 'fullScreenOverlay';

/** Rendered once, after the navigator and inside the bottom sheets' portal provider. */
export function FullScreenOverlayHost(): ReactElement {
  return <PortalHost name={HOST_NAME} />;
}

/**
 * Renders `children` above the tab bar. A Modal would open another window and take the keyboard
 * focus, and a route would take the navigator's focus.
 */
export function FullScreenOverlay({children}: {children: ReactNode}): ReactElement {
  return <Portal hostName={HOST_NAME}>{children}</Portal>;
}
