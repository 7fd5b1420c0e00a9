// Run by .ci/native-syntax: parses the Gradle files given as arguments. It
// stops before names are resolved, so it needs neither Gradle nor its plugins.

import org.codehaus.groovy.control.CompilationUnit
import org.codehaus.groovy.control.Phases

args.each { filePath ->
    def unit = new CompilationUnit()
    unit.addSource(new File(filePath))
    unit.compile(Phases.CONVERSION)
}
