// The parts of the untyped `xcode` package that the checks use.

declare module 'xcode' {
  /** Quoted values keep their quotes. */
  export interface XcodeObject {
    path?: string;
    sourceTree?: string;
    fileRef?: string;
    children?: { value: string }[];
    files?: { value: string }[];
  }

  export interface XcodeProject {
    parseSync(): XcodeProject;
    getFirstProject(): { firstProject: { mainGroup: string } };
    /** `objects` maps a section, such as PBXGroup, to its objects by id. */
    hash: { project: { objects: Record<string, Record<string, XcodeObject>> } };
  }

  export function project(filePath: string): XcodeProject;
}
