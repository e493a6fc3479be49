import {
  type PropsWithChildren,
  type ReactElement,
  useSyncExternalStore,
} from 'react';
import { AccountChooser, type AccountChooserProps } from './AccountChooser';
import type { AccountChoice } from './devSignIn';

let chooserProps: AccountChooserProps | null = null;
const listeners = new Set<() => void>();

function setChooserProps(props: AccountChooserProps | null): void {
  chooserProps = props;
  listeners.forEach(listener => listener());
}

function addListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Opens the chooser in the mounted `AccountChooserHost`. Resolves to null if it is cancelled. */
export function chooseAccount(): Promise<AccountChoice | null> {
  return new Promise(resolve =>
    setChooserProps({
      onChoose(choice) {
        setChooserProps(null);
        resolve(choice);
      },
    }),
  );
}

/** A dev entry passes this to `AppRegistry.setWrapperComponentProvider`. */
export function AccountChooserHost({
  children,
}: PropsWithChildren): ReactElement {
  const props = useSyncExternalStore(addListener, () => chooserProps);
  return (
    <>
      {children}
      {props && <AccountChooser {...props} />}
    </>
  );
}
