import ts from 'typescript';

import { readText } from './moduleFiles';

type Member = { name: string; type: string; parameterTypes: string[] };

const CONTRACT_FILES = [
  'services/input/InputService.ts',
  'services/input/serviceState.ts',
  'services/keys/types.ts',
];

const declarations = CONTRACT_FILES.flatMap(
  (filePath) =>
    ts.createSourceFile(filePath, readText(filePath), ts.ScriptTarget.Latest, true).statements,
).filter(
  (statement) => ts.isTypeAliasDeclaration(statement) || ts.isInterfaceDeclaration(statement),
);

function getDeclaration(typeName: string) {
  const declaration = declarations.find(({ name }) => name.text === typeName);
  if (!declaration) throw new Error(`services/input declares no type ${typeName}`);
  return declaration;
}

export function getTypeText(typeName: string): string {
  return getDeclaration(typeName).getText();
}

/** Lists the members of an interface or an object type of the bridge's contract. */
export function listMembers(typeName: string): Member[] {
  const declaration = getDeclaration(typeName);
  const body = ts.isInterfaceDeclaration(declaration) ? declaration : declaration.type;
  if (!ts.isInterfaceDeclaration(body) && !ts.isTypeLiteralNode(body)) {
    throw new Error(`${typeName} is not an object type`);
  }
  return body.members
    .filter((member) => ts.isPropertySignature(member) || ts.isMethodSignature(member))
    .map((member) => ({
      name: member.name.getText(),
      type: member.type.getText(),
      parameterTypes: ts.isMethodSignature(member)
        ? member.parameters.map(({ type }) => type.getText())
        : [],
    }));
}
