import { getLatestDebit } from '../detection/chainMeasures';
import { generateStatement, type GeneratorOptions } from './generateStatement';
import { analyzeFiles } from './readStatements';

export interface DetectionScore {
  runningCount: number;
  /** Running contracts without a confident series that has their cadence and their last charge. */
  missedTexts: string[];
  /** Confident series that are no running contract. */
  falseTexts: string[];
}

export async function scoreDetection(options: GeneratorOptions): Promise<DetectionScore> {
  const { text, contracts } = generateStatement(options);
  const unmatched = new Set((await analyzeFiles(text)).series.filter(({ status }) => status === 'confident'));
  const running = contracts.filter(({ hasEnded, rows }) => !hasEnded && rows.length > 0);
  const missed = running.filter(({ cadence, rows }) => {
    const { date, amountMinor } = rows.at(-1)!;
    const match = [...unmatched].find((series) => {
      const debit = getLatestDebit(series);
      return series.cadence === cadence && debit.date === date && debit.amountMinor === -amountMinor;
    });
    return !(match && unmatched.delete(match));
  });
  return {
    runningCount: running.length,
    missedTexts: missed.map((contract) => contract.text),
    falseTexts: [...unmatched].map((series) => getLatestDebit(series).descriptor),
  };
}
