import { RUNE_IDS } from './rune';

/** The most probability that the usual range leaves out on each side. */
const TAIL_PROBABILITY = 0.025;

/** Dropping values this unlikely keeps the computation linear in the number of readings. */
const NEGLIGIBLE_PROBABILITY = 1e-9;

export type ReadingGroup = {
  readingCount: number;
  stonesPerReading: number;
};

/** How often one given rune appears when every draw is uniformly random. */
export type ChanceFrequency = {
  meanCount: number;
  /** The count is from `minUsualCount` to `maxUsualCount` with a probability of at least 95%. */
  minUsualCount: number;
  maxUsualCount: number;
};

/** `probabilities[index]` is the probability of the integer `minValue + index`. */
type Distribution = {
  minValue: number;
  probabilities: number[];
};

/**
 * Stones are drawn without replacement, so a reading of k stones contains a given rune at most
 * once, with probability k / 24. Readings are independent, so the count of that rune is binomial
 * within a group, and its total is the sum of those binomial variables.
 */
export function computeChanceFrequency(groups: readonly ReadingGroup[]): ChanceFrequency {
  let stoneCount = 0;
  let distribution: Distribution = { minValue: 0, probabilities: [1] };

  for (const { readingCount, stonesPerReading } of groups) {
    stoneCount += readingCount * stonesPerReading;
    distribution = convolveDistributions(
      distribution,
      buildBinomialDistribution(readingCount, stonesPerReading / RUNE_IDS.length),
    );
  }
  return {
    meanCount: stoneCount / RUNE_IDS.length,
    minUsualCount: getQuantile(distribution, TAIL_PROBABILITY),
    maxUsualCount: getQuantile(distribution, 1 - TAIL_PROBABILITY),
  };
}

/** Uses logarithms, because the probability of no success underflows for a large `trialCount`. */
function buildBinomialDistribution(trialCount: number, successProbability: number): Distribution {
  const odds = successProbability / (1 - successProbability);
  const probabilities: number[] = [];
  let logProbability = trialCount * Math.log(1 - successProbability);

  for (let successCount = 0; successCount <= trialCount; successCount += 1) {
    probabilities.push(Math.exp(logProbability));
    logProbability += Math.log((odds * (trialCount - successCount)) / (successCount + 1));
  }
  return trimTails({ minValue: 0, probabilities });
}

/** Returns the distribution of the sum of two independent variables. */
function convolveDistributions(left: Distribution, right: Distribution): Distribution {
  const probabilities: number[] = [];
  left.probabilities.forEach((leftProbability, leftIndex) => {
    right.probabilities.forEach((rightProbability, rightIndex) => {
      const index = leftIndex + rightIndex;
      probabilities[index] = (probabilities[index] ?? 0) + leftProbability * rightProbability;
    });
  });
  return trimTails({ minValue: left.minValue + right.minValue, probabilities });
}

function isSignificant(probability: number): boolean {
  return probability > NEGLIGIBLE_PROBABILITY;
}

/** These distributions have a single peak, so their significant values are consecutive. */
function trimTails({ minValue, probabilities }: Distribution): Distribution {
  return {
    minValue: minValue + probabilities.findIndex(isSignificant),
    probabilities: probabilities.filter(isSignificant),
  };
}

/** Returns the lowest value whose cumulative probability reaches `level`. */
function getQuantile({ minValue, probabilities }: Distribution, level: number): number {
  let cumulativeProbability = 0;
  for (const [index, probability] of probabilities.entries()) {
    cumulativeProbability += probability;
    if (cumulativeProbability >= level) return minValue + index;
  }
  throw new RangeError(`level ${level} is above the total probability ${cumulativeProbability}`);
}
