import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { findAll, IOS_ROOT, listIosFiles, PROJECT_ROOT, readIosFile } from './files';

/** The `dstSubfolderSpec` of a Copy Files phase that copies into the bundle's resources. */
const RESOURCES_DESTINATION = 7;

const projectText = readIosFile('Hanjul.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(projectText);
const project = objects[rootObject];

/** Returns the path, relative to ios/, of the group or file `id` and of everything in it, by id. */
function resolvePaths(id, parentPath = '') {
  const ownPath = path.join(parentPath, objects[id].path ?? '');
  const children = objects[id].children ?? [];
  return Object.assign({ [id]: ownPath }, ...children.map((childId) => resolvePaths(childId, ownPath)));
}

const pathsById = resolvePaths(project.mainGroup);

function getTargetId(name) {
  return project.targets.find((id) => objects[id].name === name);
}

function getPhases(targetName) {
  return objects[getTargetId(targetName)].buildPhases.map((id) => objects[id]);
}

function getPhaseFiles(targetName, isa) {
  const { files } = getPhases(targetName).find((phase) => phase.isa === isa);
  return files.map((id) => pathsById[objects[id].fileRef] ?? objects[objects[id].productRef].productName).sort();
}

function getBuildSettings(targetName, key) {
  const { buildConfigurations } = objects[objects[getTargetId(targetName)].buildConfigurationList];
  return [...new Set(buildConfigurations.map((id) => objects[id].buildSettings[key]))];
}

it('refers only to objects that it defines', () => {
  const undefinedIds = findAll(projectText, /\b([0-9A-F]{24})\b/g).filter((id) => !objects[id]);

  expect(undefinedIds).toEqual([]);
});

it('refers only to files that exist, apart from build products and pods', () => {
  const missingPaths = Object.keys(pathsById)
    .filter((id) => objects[id].sourceTree === '<group>' && !pathsById[id].startsWith('Pods'))
    .map((id) => pathsById[id])
    .filter((relativePath) => !existsSync(path.join(IOS_ROOT, relativePath)));

  expect(missingPaths).toEqual([]);
});

describe.each(['Hanjul', 'HanjulWidget'])('the %s target', (name) => {
  it('compiles exactly the sources in its directory', () => {
    expect(getPhaseFiles(name, 'PBXSourcesBuildPhase')).toEqual(listIosFiles(name, /\.(swift|mm)$/));
  });

  it('copies exactly the resources in its directory, apart from fonts', () => {
    const resources = getPhaseFiles(name, 'PBXResourcesBuildPhase').filter((file) => !file.endsWith('.otf'));

    expect(resources).toEqual(listIosFiles(name, /\.(xcassets|xcstrings|xcprivacy)$/));
  });

  it('links HanjulKit', () => {
    expect(getPhaseFiles(name, 'PBXFrameworksBuildPhase')).toContain('HanjulKit');
  });

  it('uses the Info.plist and entitlements in its directory', () => {
    expect(getBuildSettings(name, 'INFOPLIST_FILE')).toEqual([`${name}/Info.plist`]);
    expect(getBuildSettings(name, 'CODE_SIGN_ENTITLEMENTS')).toEqual([`${name}/${name}.entitlements`]);
  });

  it('takes its version from Hanjul.xcconfig', () => {
    expect(getBuildSettings(name, 'MARKETING_VERSION')).toEqual([undefined]);
    expect(getBuildSettings(name, 'CURRENT_PROJECT_VERSION')).toEqual([undefined]);
  });
});

it('bases every configuration on Hanjul.xcconfig', () => {
  const { buildConfigurations } = objects[project.buildConfigurationList];
  const basePaths = buildConfigurations.map((id) => pathsById[objects[id].baseConfigurationReference]);

  expect(basePaths).toEqual(['Hanjul.xcconfig', 'Hanjul.xcconfig']);
});

it("extends the app's bundle id for the widget", () => {
  expect(getBuildSettings('Hanjul', 'PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['$(HANJUL_BUNDLE_ID)']);
  expect(getBuildSettings('HanjulWidget', 'PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['$(HANJUL_BUNDLE_ID).widget']);
});

it('embeds the widget in the app', () => {
  expect(getPhaseFiles('Hanjul', 'PBXCopyFilesBuildPhase')).toEqual(['HanjulWidget.appex']);
});

it('copies and registers every font', () => {
  const fonts = listIosFiles('../assets/fonts', /\.otf$/);
  const registeredNames = findAll(readIosFile('Hanjul/Info.plist'), />(.+\.otf)</g).sort();

  expect(getPhaseFiles('Hanjul', 'PBXResourcesBuildPhase')).toEqual(expect.arrayContaining(fonts));
  expect(registeredNames).toEqual(fonts.map((font) => path.basename(font)));
});

it('copies each licence text into its own directory of the app bundle', () => {
  const copies = getPhases('Hanjul')
    .filter((phase) => phase.dstSubfolderSpec === RESOURCES_DESTINATION)
    .flatMap(({ files, dstPath }) => files.map((id) => [pathsById[objects[id].fileRef], dstPath]));
  const licences = listIosFiles('../assets', /LICENSE/);

  expect(copies).toEqual(licences.map((file) => [file, `Licenses/${path.basename(path.dirname(file))}`]));
});

it('builds the alternate icon that DeviceModule selects', () => {
  const iconNames = findAll(readIosFile('Hanjul/Modules/DeviceModule.swift'), /darkIconName = "(\w+)"/g);

  expect(getBuildSettings('Hanjul', 'ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES')).toEqual(iconNames);
  expect(existsSync(path.join(IOS_ROOT, `Hanjul/Images.xcassets/${iconNames[0]}.appiconset`))).toBe(true);
});

it("bundles the voice intent's script into the app's resources", () => {
  const { shellScript, outputPaths } = getPhases('Hanjul').find(({ name }) => name === 'Bundle the voice intent');
  const [scriptPath] = findAll(shellScript, /(scripts\/\S+\.mjs)/g);

  expect(existsSync(path.join(PROJECT_ROOT, scriptPath))).toBe(true);
  expect(outputPaths).toEqual(['$(TARGET_BUILD_DIR)/$(UNLOCALIZED_RESOURCES_FOLDER_PATH)/voice-intent.js']);
});

it('runs the app target from the shared scheme', () => {
  const scheme = readIosFile('Hanjul.xcodeproj/xcshareddata/xcschemes/Hanjul.xcscheme');

  expect(new Set(findAll(scheme, /BlueprintIdentifier = "(\w+)"/g))).toEqual(new Set([getTargetId('Hanjul')]));
});
