import { type SQL, sql } from 'drizzle-orm';

import { isDateText } from '@/domain/forms/dates';
import type { QueryCondition } from '@/domain/query/types';
import { features } from '@/storage/schema/features';
import { media } from '@/storage/schema/media';

import { matchText, type TextMatchMode } from './textMatching';

const COMPARISON_SIGNS = {
  equals: '=',
  lessThan: '<',
  lessOrEqual: '<=',
  greaterThan: '>',
  greaterOrEqual: '>=',
};

const DATE_PATTERN = '[0-9][0-9][0-9][0-9]-[0-9][0-9]-[0-9][0-9]*';

/** A quoted label ends at its first `"`, so a quote in the name needs a Unicode escape. */
export function toJsonPath(attributeName: string): string {
  return `$."${attributeName.replaceAll('\\', '\\u005c').replaceAll('"', '\\u0022')}"`;
}

/**
 * A field that became a number keeps earlier values as text, such as `1,5`. Other text gives NULL,
 * because SQLite orders any text above any number. A JSON boolean reads as 0 or 1.
 */
function readNumber(attribute: SQL): SQL {
  const text = sql`replace(${attribute}, ',', '.')`;
  // A comparison with a numeric operand converts the text only if all of it is a number.
  return sql`CASE WHEN typeof(${attribute}) != 'text' THEN ${attribute}
    WHEN CAST(${text} AS REAL) = ${text} THEN CAST(${text} AS REAL) END`;
}

export function readAttribute(path: string): SQL {
  return sql`json_extract(${features.attributes}, ${path})`;
}

/** Matches a single value or any item of a list, which a former multiple choice field still holds. */
function matchAnyValue(path: string, mode: TextMatchMode, text: string): SQL {
  return sql`EXISTS (SELECT 1 FROM json_each(${features.attributes}, ${path})
    WHERE ${matchText(sql`value`, mode, text)})`;
}

function compareValue(
  path: string,
  op: keyof typeof COMPARISON_SIGNS,
  value: QueryCondition['value'],
): SQL {
  const attribute = readAttribute(path);
  const sign = sql.raw(COMPARISON_SIGNS[op]);
  if (typeof value !== 'string') {
    return sql`${readNumber(attribute)} ${sign} ${Number(value)}`;
  }
  return isDateText(value)
    ? sql`(substr(${attribute}, 1, 10) ${sign} ${value} AND ${attribute} GLOB ${DATE_PATTERN})`
    : matchAnyValue(path, 'equals', value);
}

/** Unlike NOT, it matches a feature that lacks the attribute. */
function negateCondition(condition: SQL): SQL {
  return sql`(${condition}) IS NOT TRUE`;
}

export function buildConditionSql(condition: QueryCondition): SQL {
  const { field, op, value } = condition;
  const path = toJsonPath(field);
  switch (op) {
    case 'contains':
    case 'startsWith':
      return matchAnyValue(path, op, String(value));
    case 'includes':
      return matchAnyValue(path, 'equals', String(value));
    case 'isNotEmpty':
      return sql`(${readAttribute(path)} NOT IN ('', '[]') OR ${features.id} IN (SELECT ${media.featureId}
        FROM ${media} WHERE ${media.fieldKey} = ${field} AND ${media.state} != 'added'))`;
    case 'notEquals':
      return negateCondition(buildConditionSql({ ...condition, op: 'equals' }));
    case 'excludes':
      return negateCondition(buildConditionSql({ ...condition, op: 'includes' }));
    case 'isEmpty':
      return negateCondition(buildConditionSql({ ...condition, op: 'isNotEmpty' }));
    default:
      return compareValue(path, op, value);
  }
}
