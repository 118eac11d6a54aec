import type { Aisle } from '@shared/meals/mealPlan';
import { withGroups, type FoodTerm } from '../foodTerms';
import type { Measure } from '../measures';
import { USDA_RECORDS, type NdbNo, type Nutrients } from '../usdaRecords';

/** A food's part on the plate, which decides how it grows with the size of the meal. */
export type Role = 'protein' | 'starch' | 'vegetable' | 'fruit' | 'rich' | 'liquid' | 'seasoning';

/** 1 suits a low budget, 2 a medium one, 3 a high one. */
export type PriceTier = 1 | 2 | 3;

export interface Ingredient {
  name: string;
  ndbNo: NdbNo;
  per100g: Nutrients;
  aisle: Aisle;
  role: Role;
  priceTier: PriceTier;
  /** A rough US shop price. It ranks dishes and is never shown. */
  usdPerKg: number;
  /** The most that one meal may hold. */
  maxGrams: number;
  measure: Measure;
  /** Its own term, which red and green lentils share. */
  family: FoodTerm;
  /** What it is and what it commonly hides, with their groups. */
  tags: ReadonlySet<FoodTerm>;
}

type Row = [
  name: string,
  ndbNo: NdbNo,
  priceTier: PriceTier,
  usdPerKg: number,
  maxGrams: number,
  measure: Measure,
  family: FoodTerm,
  ...otherTags: FoodTerm[],
];

/** Builds the ingredients that share an aisle and a role from one table row each. */
export function shelf<Id extends string>(
  aisle: Aisle,
  role: Role,
  rows: Record<Id, Row>,
): Record<Id, Ingredient> {
  const entries = Object.entries<Row>(rows).map(([id, row]): [string, Ingredient] => {
    const [name, ndbNo, priceTier, usdPerKg, maxGrams, measure, family, ...otherTags] = row;
    const { per100g } = USDA_RECORDS[ndbNo];
    const facts = { name, ndbNo, per100g, aisle, role, priceTier, usdPerKg, maxGrams, measure };
    return [id, { ...facts, family, tags: withGroups([family, ...otherTags]) }];
  });
  return Object.fromEntries(entries) as Record<Id, Ingredient>;
}
