import type { ComponentProps } from 'react';
import { ApiFailure } from '../../api/failure';
import { FailureNotice } from '../../ui/notice';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';

interface LoadingScreenProps extends Pick<ComponentProps<typeof QueryContent>, 'query'> {
  title: string;
}

/** Shown instead of a flow whose record is loading, failed to load, or is not in `query`'s data. */
export function LoadingScreen({ title, query }: LoadingScreenProps) {
  return (
    <Screen title={title}>
      <QueryContent query={query}>
        {() => <FailureNotice error={new ApiFailure('NOT_FOUND')} />}
      </QueryContent>
    </Screen>
  );
}
