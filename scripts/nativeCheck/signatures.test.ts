import {
  parseJavaSignatures,
  parseKotlinSignatures,
  parseObjectiveCSignatures,
} from './signatures';

test("Java's abstract methods are read with Kotlin's type names", () => {
  const source = `
    public String getName() {}
    public abstract void schedule(String id, double fireAt, Promise promise);`;

  expect(parseJavaSignatures(source)).toEqual([
    'schedule(String, Double, Promise)',
  ]);
});

test("Kotlin's overrides are read across lines", () => {
  const source = `
    private fun copyAsset(name: String) {}
    override fun schedule(
      id: String,
      fireAt: Long,
    ) {}`;

  expect(parseKotlinSignatures(source)).toEqual(['schedule(String, Long)']);
});

test.each([
  '- (void)schedule:(NSString *)reminderId\n     fireAt:(double)fireAt;',
  '- (void)schedule:(NSString *)name fireAt:(double)instant\n{\n}',
])('Objective-C layout and parameter names are ignored in %j', source => {
  expect(parseObjectiveCSignatures(source)).toEqual([
    'schedule:(NSString *) fireAt:(double)',
  ]);
});
