import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { ProfileChooser } from '../../components/parent/ProfileChooser';
import { Habits, MostMissed, WeakestSkills } from '../../components/parent/Report';
import { useDashboard } from '../../hooks/useDashboard';
import { useRoster } from '../../hooks/useRoster';

function ProfileReport({ profileId }) {
  const { t } = useTranslation();
  return (
    <Loaded query={useDashboard(profileId)}>
      {(report) =>
        report.hasPractice ? (
          <>
            <Habits report={report} />
            <WeakestSkills skills={report.weakestSkills} />
            <MostMissed misses={report.mostMissed} />
          </>
        ) : (
          <EmptyState
            icon={ChartColumn}
            title={t('dashboard.emptyTitle')}
            body={t('dashboard.emptyBody')}
          />
        )
      }
    </Loaded>
  );
}

function FamilyReports({ profiles }) {
  const { t } = useTranslation();
  const [profileId, setProfileId] = useState(profiles[0].id);
  return (
    <>
      <ProfileChooser
        label={t('dashboard.profile')}
        profiles={profiles}
        value={profileId}
        onChange={setProfileId}
      />
      <ProfileReport key={profileId} profileId={profileId} />
    </>
  );
}

export function DashboardScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('dashboard.title')}>
      <Loaded query={useRoster()}>{(profiles) => <FamilyReports profiles={profiles} />}</Loaded>
    </Page>
  );
}
