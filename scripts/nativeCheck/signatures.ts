// Extracts comparable method signatures from native source text.

/** Kotlin's names for the Java primitives that codegen emits. */
const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

/** Returns each abstract Java method as `name(Type, …)`, in Kotlin's types. */
export function parseJavaSignatures(source: string): string[] {
  return [...source.matchAll(/abstract void (\w+)\(([^)]*)\)/g)].map(
    ([, name, parameters = '']) => {
      const types = [...parameters.matchAll(/(\w+) \w+/g)].map(
        ([, type = '']) => KOTLIN_TYPES[type] ?? type
      );
      return `${name}(${types.join(', ')})`;
    }
  );
}

/** Returns each overriding Kotlin method as `name(Type, …)`. */
export function parseKotlinSignatures(source: string): string[] {
  return [...source.matchAll(/override fun (\w+)\(([^)]*)\)/g)].map(
    ([, name, parameters = '']) => {
      const types = [...parameters.matchAll(/: (\w+)/g)].map(
        ([, type]) => type
      );
      return `${name}(${types.join(', ')})`;
    }
  );
}

/** Returns each void instance method as `label:(Type) …`, without names. */
export function parseObjectiveCSignatures(source: string): string[] {
  return [...source.matchAll(/^- \(void\)([^;{]+)/gm)].map(([, method = '']) =>
    method.replace(/\)\w+/g, ')').replace(/\s+/g, ' ').trim()
  );
}
