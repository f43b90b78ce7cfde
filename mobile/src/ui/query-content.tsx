import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useConnectionStatus } from '../api/context';
import { getFailureCode } from '../api/failure';
import { commonStrings } from '../i18n/common-strings';
import { useFormatters } from '../i18n/use-formatters';
import { useStrings } from '../i18n/use-strings';
import { useDeviceState } from '../storage/device-state';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Stack } from './layout';
import { Notice } from './notice';
import { radii, useColors } from './theme';

const SKELETON_BLOCK_HEIGHTS = [200, 72, 72];

interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function Skeleton() {
  const t = useStrings(commonStrings);
  const backgroundColor = useColors().mutedTint;
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')} gap="lg">
      {SKELETON_BLOCK_HEIGHTS.map((height, index) => (
        <View key={index} style={{ height, backgroundColor, borderRadius: radii.card }} />
      ))}
    </Stack>
  );
}

function LastUpdatedNotice({ query }: { query: QueryState<unknown> }) {
  const t = useStrings(commonStrings);
  const { formatInstant } = useFormatters();
  const status = useConnectionStatus();
  const clockOffsetMs = useDeviceState('clockOffsetMs');
  if (status === 'online' && !query.error) return null;

  const time = formatInstant(query.dataUpdatedAt + clockOffsetMs);
  return <Notice icon={CloudOff} title={t(`status.${status}`)} text={t('lastUpdated', { time })} />;
}

function LoadFailure({ query }: { query: QueryState<unknown> }) {
  const t = useStrings(commonStrings);
  const { formatFailure } = useFormatters();
  const status = useConnectionStatus();
  return (
    <EmptyState
      icon={CloudOff}
      title={t(status === 'offline' ? 'status.offline' : 'loadFailed')}
      text={formatFailure(query.error)}
    >
      <Button variant="secondary" label={t('retry')} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

/** A query's data, unless the server has since said that it is no longer this customer's. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return getFailureCode(error) === 'NOT_FOUND' ? undefined : data;
}

/** Shows cached data whenever there is any, else a skeleton or the failure with a retry. */
export function QueryContent<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}) {
  const data = getVisibleData(query);
  if (data === undefined) return query.error ? <LoadFailure query={query} /> : <Skeleton />;
  return (
    <>
      <LastUpdatedNotice query={query} />
      {children(data)}
    </>
  );
}
