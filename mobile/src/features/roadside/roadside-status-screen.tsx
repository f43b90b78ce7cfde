import type { StaticScreenProps } from '@react-navigation/native';
import { errors } from '@vos/domain/errors';
import { isLiveStatus } from '@vos/domain/roadside/requests';
import { useStrings } from '../../i18n/use-strings';
import { HelplineButton } from '../../ui/call-button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { CancelRequestButton } from './cancel-request-button';
import { useRoadsideRequest } from './queries';
import { EmergencyButton } from './sheet-actions';
import { LocationCard, ResponderCard } from './status-sections';
import { StatusSummary } from './status-summary';
import { roadsideStrings } from './strings';

/** `isDuplicate` says that a second request was refused in favour of this one. */
export type RoadsideStatusParams = { id: string; isDuplicate?: boolean };

export function RoadsideStatusScreen({
  route: { params },
}: StaticScreenProps<RoadsideStatusParams>) {
  const t = useStrings(roadsideStrings);
  const duplicateText = useStrings(errors.ROADSIDE_REQUEST_EXISTS);
  const query = useRoadsideRequest(params.id);

  return (
    <Screen
      title={t('title')}
      footer={<HelplineButton variant="roadside" />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {(request) => (
          <>
            {params.isDuplicate && isLiveStatus(request.status) && (
              <Notice tone="warning" text={duplicateText} />
            )}
            <Card>
              <StatusSummary request={request} />
            </Card>
            {isLiveStatus(request.status) && (
              <>
                {request.issue === 'ACCIDENT' && <EmergencyButton />}
                <ResponderCard request={request} />
                <LocationCard request={request} />
                <CancelRequestButton id={request.id} />
              </>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
