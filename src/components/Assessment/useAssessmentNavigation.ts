import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { RootNavigation } from '../../navigation/types';

const ROUTES_REPLACED_BY_RESULTS = ['Deck', 'Summary', 'Results'];

interface AssessmentNavigation {
  openDeck: () => void;
  openAddRisk: () => void;
  openSummary: () => void;
  /** Removes Deck and Summary from the stack, so that Back leads to the review. */
  openResults: () => void;
  openHome: () => void;
}

export function useAssessmentNavigation(reviewId: string, roundId: string): AssessmentNavigation {
  const navigation = useNavigation<RootNavigation>();

  return useMemo(() => {
    const params = { reviewId, roundId };
    return {
      openDeck: () => navigation.popTo('Deck', params),
      openAddRisk: () => navigation.navigate('AddRisk', params),
      openSummary: () => navigation.navigate('Summary', params),
      openResults: () =>
        navigation.dispatch((state) => {
          const retainedRoutes = state.routes.filter(
            ({ name }) => !ROUTES_REPLACED_BY_RESULTS.includes(name),
          );
          const routes = [...retainedRoutes, { name: 'Results', params }];
          return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
        }),
      openHome: () => navigation.popToTop(),
    };
  }, [navigation, reviewId, roundId]);
}
