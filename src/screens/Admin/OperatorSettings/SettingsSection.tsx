import type {ReactElement, ReactNode} from 'react';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';

interface Props {
  title: string;
  note?: string;
  children: ReactNode;
}

export function SettingsSection({title, note, children}: Props): ReactElement {
  return (
    <Card>
      <AppText variant="button" role="heading">
        {title}
      </AppText>
      {note !== undefined && (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      )}
      {children}
    </Card>
  );
}
