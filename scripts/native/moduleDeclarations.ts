import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import ts from 'typescript';

import { findFiles, KOTLIN_DIRECTORY, MODULE_DIRECTORY, PROJECT_DIRECTORY } from './paths';

export interface ModuleDeclaration {
  name: string;
  /** Sorted. The name of an asynchronous function has the prefix `async `. */
  functions: string[];
}

function describeFunction(name: string, isAsync: boolean): string {
  return isAsync ? `async ${name}` : name;
}

/** Reads the Expo module definition in each `*Module.kt`. */
export function readKotlinModules(): (ModuleDeclaration & { className: string })[] {
  return findFiles(KOTLIN_DIRECTORY, /Module\.kt$/).map((path) => {
    const source = readFileSync(path, 'utf8');
    const name = /^\s*Name\("(\w+)"\)/m.exec(source)?.[1];
    if (!name) throw new Error(`${path} has no Name("…") declaration`);
    const functions = [...source.matchAll(/^\s*(Async)?Function(?:<.+>)?\("(\w+)"\)/gm)].map(
      ([, asyncPrefix, functionName = '']) => describeFunction(functionName, asyncPrefix !== undefined),
    );
    return { name, className: basename(path, '.kt'), functions: functions.sort() };
  });
}

function readModuleCall(checker: ts.TypeChecker, node: ts.Node): ModuleDeclaration | null {
  if (!ts.isCallExpression(node) || node.expression.getText() !== 'requireNativeModule') return null;
  const [nameNode] = node.arguments;
  if (!nameNode || !ts.isStringLiteral(nameNode))
    throw new Error(`${node.getText()} needs a literal module name`);

  const functions = checker
    .getTypeAtLocation(node)
    .getProperties()
    .flatMap((property) => {
      const [signature] = checker.getTypeOfSymbol(property).getCallSignatures();
      if (!signature) return [];
      return describeFunction(property.name, signature.getReturnType().getSymbol()?.name === 'Promise');
    });
  return { name: nameNode.text, functions: functions.sort() };
}

/** Reads the type argument of each `requireNativeModule` call in the module's TypeScript files. */
export function readTypeScriptModules(): ModuleDeclaration[] {
  const paths = readdirSync(MODULE_DIRECTORY)
    .filter((fileName) => /(?<!\.test)\.ts$/.test(fileName))
    .map((fileName) => join(MODULE_DIRECTORY, fileName));
  const { config } = ts.readConfigFile(join(PROJECT_DIRECTORY, 'tsconfig.json'), ts.sys.readFile);
  const program = ts.createProgram(
    paths,
    ts.parseJsonConfigFileContent(config, ts.sys, PROJECT_DIRECTORY).options,
  );
  const checker = program.getTypeChecker();

  const declarations: ModuleDeclaration[] = [];
  function visitNode(node: ts.Node) {
    const declaration = readModuleCall(checker, node);
    if (declaration) declarations.push(declaration);
    node.forEachChild(visitNode);
  }
  program
    .getSourceFiles()
    .filter(({ fileName }) => paths.includes(fileName))
    .forEach(visitNode);
  return declarations;
}
