/** An .lrtemplate file is a Lua table. It is parsed, never run. */
import luaparse, { type Expression } from 'luaparse';
import type { DevelopSettings } from './develop-settings.js';
import { PresetError } from './preset-error.js';

function parseRootTable(text: string): Expression | undefined {
  try {
    const [statement] = luaparse.parse(text, { comments: false }).body;
    return statement?.type === 'AssignmentStatement' ? statement.init[0] : undefined;
  } catch {
    throw new PresetError('preset_malformed', 'The file is not a Lua table');
  }
}

function readFields(table: Expression | undefined): Map<string, Expression> {
  const fields = table?.type === 'TableConstructorExpression' ? table.fields : [];
  return new Map(
    fields
      .filter((field) => field.type === 'TableKeyString')
      .map(({ key, value }) => [key.name, value]),
  );
}

function readValue(expression: Expression | undefined): string {
  switch (expression?.type) {
    case 'StringLiteral':
      return expression.raw.slice(1, -1);
    case 'NumericLiteral':
    case 'BooleanLiteral':
      return expression.raw;
    case 'UnaryExpression':
      return expression.operator + readValue(expression.argument);
    case 'TableConstructorExpression':
      return expression.fields.map((field) => readValue(field.value)).join(',');
    default:
      return '';
  }
}

export function parseLrtemplate(text: string): DevelopSettings {
  const root = readFields(parseRootTable(text));
  const type = readValue(root.get('type'));
  if (type !== 'Develop')
    throw new PresetError('preset_not_develop', `The template's type is "${type}", not "Develop"`);
  const settings = readFields(readFields(root.get('value')).get('settings'));
  return new Map([...settings].map(([key, expression]) => [key, readValue(expression)]));
}
