// Without Xcode no compiler compares the three layers of a module: its spec, its adapter and its Swift class.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import packageConfig from '../../package.json';
import { findAll, PROJECT_ROOT, readIosFile } from './files';

const { name: libraryName, jsSrcsDir, ios } = packageConfig.codegenConfig;
const moduleNames = readdirSync(path.join(PROJECT_ROOT, jsSrcsDir)).map((file) => file.replace(/^Native|\.ts$/g, ''));

const OBJECTIVE_C_TYPES = {
  String: 'NSString*',
  'String?': 'NSString*_Nullable',
  Double: 'double',
  Bool: 'BOOL',
  NSNumber: 'NSNumber*',
  '[String]': 'NSArray*',
  '[String: Any]': 'NSDictionary*',
  '@escaping RCTPromiseResolveBlock': 'RCTPromiseResolveBlock',
  '@escaping RCTPromiseRejectBlock': 'RCTPromiseRejectBlock',
};

function generateHeader() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hanjul-codegen-'));
  const script = path.join(PROJECT_ROOT, 'node_modules/react-native/scripts/generate-codegen-artifacts.js');
  try {
    const options = ['--path', PROJECT_ROOT, '--targetPlatform', 'ios', '--outputPath', outputDirectory];
    execFileSync(process.execPath, [script, ...options], { cwd: PROJECT_ROOT });
    const headerPath = `build/generated/ios/ReactCodegen/${libraryName}/${libraryName}.h`;
    return readFileSync(path.join(outputDirectory, headerPath), 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

const removeWhitespace = (text) => text.replace(/\s/g, '');

/** Returns the signature of each instance method, without whitespace. */
function getSignatures(objectiveC) {
  return findAll(objectiveC, /^- ([^;{]+)/gm).map(removeWhitespace);
}

/** Returns the Objective-C signature that Swift generates for each public method, without whitespace. */
function getSwiftSignatures(swift) {
  return [...swift.matchAll(/public func (\w+)\(([^)]*)\)(?: -> (.+))? \{$/gm)].map(([, name, list, returnType]) => {
    const parameters = [...list.matchAll(/(_ )?(\w+): ([^,\n]+)/g)].map(
      ([, isUnlabelled, label, type]) => `${isUnlabelled ? '' : label}:(${OBJECTIVE_C_TYPES[type]})${label}`,
    );
    return `(${returnType ? OBJECTIVE_C_TYPES[returnType] : 'void'})${name}${parameters.join('')}`;
  });
}

const header = generateHeader();

describe.each(moduleNames)('the %s module', (name) => {
  const className = `Hanjul${name}`;
  const adapter = readIosFile(`Hanjul/Modules/${className}.mm`);
  const swift = readIosFile(`Hanjul/Modules/${name}Module.swift`);
  const [protocol] = findAll(header, new RegExp(`@protocol Native${name}Spec (.+?)@end`, 'gs'));
  const [baseClass] = findAll(header, new RegExp(`@interface Native${name}SpecBase (.+?)@end`, 'gs'));
  const specSignatures = getSignatures(protocol);

  it('has one name in the spec, the provider list and the adapter', () => {
    const spec = readFileSync(path.join(PROJECT_ROOT, jsSrcsDir, `Native${name}.ts`), 'utf8');

    expect(spec).toContain(`getEnforcing<Spec>('${className}')`);
    expect(ios.modulesProvider[className]).toBe(className);
    expect(adapter).toContain(`@implementation ${className} `);
    expect(adapter).toContain(`return @"${className}";`);
    expect(adapter).toContain(`std::make_shared<Native${name}SpecJSI>`);
  });

  it("implements the spec's methods in the adapter", () => {
    const methods = getSignatures(adapter).filter((signature) => !/getTurboModule:|initialize$/.test(signature));

    expect(methods).toEqual(specSignatures);
  });

  it('forwards each method to the Swift class under the same selector', () => {
    const calls = findAll(adapter, /\[_module ([^\]]+)\]/g).map(removeWhitespace);

    expect(calls).toEqual(specSignatures.map((signature) => signature.replace(/\(.+?\)/g, '')));
  });

  it("implements the spec's methods in Swift", () => {
    expect(getSwiftSignatures(swift)).toEqual(specSignatures);
  });

  it("connects each of the spec's events to a parameter of the Swift initializer", () => {
    const events = findAll(baseClass, /emitOn(\w+)/g);

    expect(findAll(adapter, /\[weakSelf emitOn(\w+)/g)).toEqual(events);
    expect(findAll(adapter, /(?:initWithOn| on)(\w+):\^/g)).toEqual(events);
    expect(findAll(swift, /\bon(\w+): @escaping/g)).toEqual(events);
  });
});
