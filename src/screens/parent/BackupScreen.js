import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading, Hint } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FailureNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ProfileChooser } from '../../components/parent/ProfileChooser';
import { RestoreControl } from '../../components/parent/RestoreControl';
import { WorkProgress } from '../../components/parent/WorkProgress';
import { useRoster } from '../../hooks/useRoster';
import { useBackupExport, useHistoryExport } from '../../hooks/useTransfers';

// The share sheet never tells whether the file arrived, so this never says "saved".
function ExportControl({ action, options, ...button }) {
  const { t } = useTranslation();
  return (
    <>
      <Button busy={action.busy} onPress={() => action.run(options)} {...button} />
      <WorkProgress action={action} />
      <FailureNotice error={action.error} retry={action.retry} failure="export" />
      {action.result && <Notice text={t('backup.offered', { name: action.result })} />}
    </>
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  const { data: profiles = [] } = useRoster();
  const [chosenId, setChosenId] = useState(null);
  // A restore can take the chosen profile away.
  const profileId = profiles.some(({ id }) => id === chosenId) ? chosenId : null;
  return (
    <Page title={t('backup.title')}>
      <Card>
        <Heading>{t('backup.exportHeading')}</Heading>
        <Hint>{t('backup.exportBody')}</Hint>
        <ExportControl action={useBackupExport()} label={t('backup.export')} />
      </Card>
      <Card>
        <Heading>{t('backup.csvHeading')}</Heading>
        <Hint>{t('backup.csvBody')}</Hint>
        <ProfileChooser
          label={t('backup.csvFor')}
          profiles={[{ id: null, name: t('backup.everyone') }, ...profiles]}
          value={profileId}
          onChange={setChosenId}
        />
        <ExportControl
          action={useHistoryExport()}
          options={{ profileId }}
          label={t('backup.csv')}
          look="outlined"
        />
      </Card>
      <Card>
        <Heading>{t('backup.restoreHeading')}</Heading>
        <Hint>{t('backup.restoreBody')}</Hint>
        <RestoreControl label={t('backup.restore')} look="outlined" />
      </Card>
    </Page>
  );
}
