import { useTranslation } from 'react-i18next';
import { useRestore } from '../../hooks/useTransfers';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Dialog } from '../Dialog';
import { FailureNotice, Notice } from '../Notice';
import { WorkProgress } from './WorkProgress';

function BackupSummary({ summary }) {
  const { t } = useTranslation();
  return (
    <Card color="tint">
      <AppText variant="strong">
        {t('backup.confirmDate', { date: new Date(summary.date) })}
      </AppText>
      {summary.profiles.map(({ id, name, answers }) => (
        <AppText key={id}>{t('backup.confirmProfile', { name, count: answers })}</AppText>
      ))}
    </Card>
  );
}

/** A button that picks a file, checks it, asks, and then replaces all data with it. */
export function RestoreControl({ label, look }) {
  const { t } = useTranslation();
  const { pick, replace } = useRestore();

  function start() {
    replace.reset();
    pick.run();
  }

  return (
    <>
      <FailureNotice error={pick.error} failure="unreadableFile" />
      {replace.isDone && <Notice tone="success" text={t('backup.restored')} />}
      <WorkProgress action={pick} />
      <Button label={label} look={look} busy={pick.busy} onPress={start} />
      {pick.result && (
        <Dialog
          title={t('backup.confirmTitle')}
          body={t('backup.confirmBody')}
          confirmLabel={t('backup.confirm')}
          busy={replace.busy}
          onConfirm={() => replace.run(pick.result)}
          onCancel={pick.reset}
        >
          <BackupSummary summary={pick.result.summary} />
          <WorkProgress action={replace} />
          <FailureNotice error={replace.error} retry={replace.retry} />
        </Dialog>
      )}
    </>
  );
}
