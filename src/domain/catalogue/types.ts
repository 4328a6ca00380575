import type { Category, Cycle } from '../item';

export interface CatalogueService {
  /** Items store it as `serviceId` and `mark`, so it never changes. */
  id: string;
  name: string;
  /** Other names that a user may type. */
  aliases: string[];
  /** Word sequences that identify the service in a statement or a bill. A name that is a common word is not one. */
  statementPatterns: string[];
  category: Category;
  cycle: Cycle;
  color: string;
  /** True when white has a contrast below 3:1 on `color`, so the mark is drawn dark. */
  isLightColor: boolean;
  /** A simple-icons slug; null draws a monogram. */
  icon: string | null;
  /** ISO 3166 codes; empty for a worldwide service. */
  countries: string[];
  website: string | null;
  /** 1 for what most households of those countries have, down to 3 for the rest. */
  tier: 1 | 2 | 3;
}
