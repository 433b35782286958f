export type QueryOperator =
  | 'equals'
  | 'notEquals'
  | 'lessThan'
  | 'lessOrEqual'
  | 'greaterThan'
  | 'greaterOrEqual'
  | 'contains'
  | 'startsWith'
  | 'includes'
  | 'excludes'
  | 'isEmpty'
  | 'isNotEmpty';

export interface QueryCondition {
  /** An attribute name, or the key of a photo or sketch field. */
  field: string;
  op: QueryOperator;
  /** `null` for `isEmpty` and `isNotEmpty`. A date is a `YYYY-MM-DD` string. */
  value: string | number | boolean | null;
}

export type QueryJoiner = 'AND' | 'OR';

/** A query without conditions matches every saved feature of its layer. */
export interface FeatureQuery {
  layerId: string;
  conditions: QueryCondition[];
  joiner: QueryJoiner;
}

export interface SavedQuery extends FeatureQuery {
  id: string;
  name: string;
}
