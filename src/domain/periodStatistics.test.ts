import {buildDaySummary} from '../../test/support/buildDaySummary';
import {computePeriodStatistics} from './periodStatistics';

const TODAY = '2027-01-08';
const COMPLETED_MONDAY = buildDaySummary({day: '2027-01-04', value: 50});

describe('computePeriodStatistics', () => {
  it('rounds the completion percent down', () => {
    const days = [
      COMPLETED_MONDAY,
      buildDaySummary({day: '2027-01-05', value: 60}),
      buildDaySummary({day: '2027-01-06', value: 10}),
    ];

    expect(computePeriodStatistics(days, TODAY).completionPercent).toBe(66);
  });

  it('includes a missed day in the average', () => {
    const days = [COMPLETED_MONDAY, buildDaySummary({day: '2027-01-05'})];

    expect(computePeriodStatistics(days, TODAY).average).toBe(25);
  });

  it.each([
    ['an unfinished today', {day: TODAY, value: 10}],
    ['an inactive day', {day: '2027-01-05', value: 10, active: false}],
  ])('adds %s to the total only', (_name, overrides) => {
    const days = [COMPLETED_MONDAY, buildDaySummary(overrides)];

    expect(computePeriodStatistics(days, TODAY)).toMatchObject({
      completionPercent: 100,
      average: 50,
      total: 60,
    });
  });

  it('counts today once it is completed', () => {
    const days = [COMPLETED_MONDAY, buildDaySummary({day: TODAY, value: 50})];

    expect(computePeriodStatistics(days, TODAY).completedDayCount).toBe(2);
  });

  it('ignores locked and untracked days', () => {
    const days = [
      {day: '2027-01-02', shade: 'locked'},
      buildDaySummary({day: '2027-01-03', shade: 'untracked'}),
      COMPLETED_MONDAY,
    ];

    expect(computePeriodStatistics(days, TODAY).countedDayCount).toBe(1);
  });

  it('sums decimals exactly', () => {
    const days = [0.1, 0.2].map(value => buildDaySummary({value}));

    expect(computePeriodStatistics(days, TODAY).total).toBe(0.3);
  });

  it('selects the earliest of equal best days', () => {
    const days = [COMPLETED_MONDAY, buildDaySummary({day: TODAY, value: 50})];

    expect(computePeriodStatistics(days, TODAY).bestDay.day).toBe('2027-01-04');
  });

  it('has no percent, average or best day on the first morning', () => {
    const days = [buildDaySummary({day: TODAY})];

    expect(computePeriodStatistics(days, TODAY)).toMatchObject({
      completionPercent: null,
      average: null,
      bestDay: null,
    });
  });
});
