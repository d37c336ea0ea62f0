import app.coregauge.devicesystem.BenchmarkEngineJni

private const val ONE_HOUR_MS = 3_600_000

private fun waitUntilEnded(): String {
  while ("\"running\"" in BenchmarkEngineJni.pollStatusJson()) Thread.sleep(1)
  return BenchmarkEngineJni.pollStatusJson()
}

private fun printStatus(scenario: String, runScenario: () -> Unit) {
  runScenario()
  println("$scenario\t${waitUntilEnded()}")
}

/** Calls each JNI function and prints one "scenario TAB result" line per scenario for engineJni.check.ts. */
fun main(args: Array<String>) {
  val (storageFilePath) = args
  printStatus("cpu") { BenchmarkEngineJni.startCpuJob("hash", 2, 300) }
  printStatus("storage") { BenchmarkEngineJni.startStorageJob(storageFilePath, 1_048_576, 10) }
  printStatus("cancel") {
    BenchmarkEngineJni.startCpuJob("matrix", 2, ONE_HOUR_MS)
    BenchmarkEngineJni.cancelJob()
  }
  printStatus("background") {
    BenchmarkEngineJni.startCpuJob("sieve", 2, ONE_HOUR_MS)
    BenchmarkEngineJni.stopJobForBackground()
  }
  println("invalid\t${runCatching { BenchmarkEngineJni.startCpuJob("sieve", 0, 1) }.exceptionOrNull()}")
}
