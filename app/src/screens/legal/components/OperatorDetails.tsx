import { operatorSection } from '@kochi/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { fetchOperator } from '../../../api/legal';
import { queryKeys } from '../../../api/queryKeys';
import { LoadFailure, Loading } from '../../../components/common/Placeholder';
import { Section } from './Section';

/** Who runs the server. It is the one part of the legal pages that is not in the app itself. */
export function OperatorDetails(): ReactElement {
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.operator,
    queryFn: ({ signal }) => fetchOperator(signal),
    // Offline, say so at once instead of waiting for the network.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });
  if (data) return <Section {...operatorSection(data)} />;
  return error ? <LoadFailure error={error} onRetry={refetch} /> : <Loading />;
}
