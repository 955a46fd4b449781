import type {ReactElement} from 'react';
import {TEST_LOGINS} from '../../seed/testLogins';
import {useObservable, type SectionProps} from './controls';

export function SignInSection({device}: SectionProps): ReactElement {
  const {messages} = useObservable(device.control.state);
  return (
    <section>
      <h2>Test logins</h2>
      {TEST_LOGINS.map(({email, name, role}) => (
        <p key={email}>
          <code>{email}</code> {name}, {role}
        </p>
      ))}
      <h2>Caught mail</h2>
      {messages.length === 0 && <p>Sign-in codes appear here.</p>}
      {messages.map(({to, signInCode}) => (
        <p key={to + signInCode}>
          <code>{signInCode}</code> to {to}
        </p>
      ))}
    </section>
  );
}
