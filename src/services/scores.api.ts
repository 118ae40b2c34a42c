import type {DayScore, UploadScoresRequest} from '../../common/api/scores';
import type {RequestDefinition} from './queuedRequest';

export interface ScoreUpload {
  challengeId: string;
  metric: string;
  season: number;
  scores: DayScore[];
  /** False for the first upload after a launch, which usually repeats what the server has. */
  isChange: boolean;
}

export function buildSeasonKey(challengeId: string, season: number): string {
  return `${challengeId}/${season}`;
}

export const uploadScoresRequest: RequestDefinition<ScoreUpload> = {
  kind: 'uploadScores',
  build: ({challengeId, metric, season, scores, isChange}, context) => ({
    method: 'POST',
    url: '/scores',
    body: {challengeId, scores, ...context} satisfies UploadScoresRequest,
    failureMessage: isChange ? `Couldn’t send your ${metric} score.` : null,
    coalescingKey: buildSeasonKey(challengeId, season),
    invalidatesTags: ['Challenges'],
  }),
};
