import type { ReactElement } from 'react';

import { useProfile } from '@/api/accounts';
import { courseIn } from '@/api/courses';
import { usePast } from '@/api/past';
import { EmptyState } from '@/components/basics/empty-state';
import { Loaded } from '@/components/basics/loaded';
import { Screen } from '@/components/frames/screen';
import { Certificate } from '@/components/programme/certificate';
import { Award } from '@/constants/icons';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';

export function CertificateScreen({ route }: ScreenProps<'Certificate'>): ReactElement {
  const t = useT();
  const [past, profile] = [usePast(), useProfile()];
  const course = courseIn(past.places, route.params.id);
  return (
    <Screen hasBack title={t('certificate')} onRefresh={past.refetch}>
      {course?.myEnrollment?.status === 'Completed' ? (
        <Loaded remote={profile}>
          {({ fullName }) => <Certificate course={course} holder={fullName} />}
        </Loaded>
      ) : (
        <Loaded remote={{ ...past, data: past.isKnown ? past.data : undefined }}>
          {() => <EmptyState icon={Award} text={t('noCertificate')} />}
        </Loaded>
      )}
    </Screen>
  );
}
