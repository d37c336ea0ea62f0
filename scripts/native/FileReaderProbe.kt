package app.coregauge.devicesystem

import java.io.File
import java.io.FileInputStream
import java.io.FileNotFoundException
import java.nio.channels.FileChannel
import java.util.concurrent.CountDownLatch
import kotlin.concurrent.thread

/** A reader of one file, with a manual clock, a record of its opens and an optional open failure. */
private class ReaderFixture(val file: File) {
  var timeMs = 0L
  var isDenying = false
  val openTimesMs = mutableListOf<Long>()
  val channels = mutableListOf<FileChannel>()
  val reader = BatchFileReader(::openChannel) { timeMs }

  private fun openChannel(path: String): FileChannel {
    openTimesMs.add(timeMs)
    if (isDenying) throw FileNotFoundException("$path: open failed: EACCES (Permission denied)")
    return FileInputStream(path).channel.also { channels.add(it) }
  }

  fun readFile(keepOpen: Boolean = true): String? = reader.readFiles(listOf(file.path), keepOpen).single()

  fun pollUntil(endMs: Long) {
    while (timeMs < endMs) {
      readFile()
      timeMs += 100
    }
  }
}

private fun ReaderFixture.readBesideBlockedOpen(): String? {
  val hasStarted = CountDownLatch(1)
  val blockingReader = BatchFileReader({ path ->
    if (path == "blocked") {
      hasStarted.countDown()
      Thread.sleep(Long.MAX_VALUE)
    }
    FileInputStream(path).channel
  })
  thread(isDaemon = true) { blockingReader.readFiles(listOf("blocked"), true) }
  hasStarted.await()
  return blockingReader.readFiles(listOf(file.path), true).single()
}

/** Each scenario starts with a file that contains "1". */
private val SCENARIOS = mapOf<String, ReaderFixture.() -> Any?>(
  "batch" to { reader.readFiles(listOf(file.path, "${file.path}.missing", file.parent, file.path), true) },
  "changedContent" to {
    listOf("12345", "6", "").map {
      file.writeText(it)
      readFile()
    }
  },
  "openCount" to {
    pollUntil(1000)
    openTimesMs.size
  },
  "isOpenAfterSingleRead" to {
    readFile(keepOpen = false)
    channels.single().isOpen
  },
  "isOpenAfterClose" to {
    readFile()
    reader.close()
    channels.single().isOpen
  },
  "largeFileLength" to {
    file.writeText("x".repeat(100_000))
    readFile()?.length
  },
  "backoffTimes" to {
    file.delete()
    pollUntil(30_000)
    openTimesMs
  },
  "fileReturns" to {
    file.delete()
    pollUntil(30_000)
    file.writeText("2")
    pollUntil(38_000)
    readFile()
  },
  "singleReadDuringBackoff" to {
    file.delete()
    readFile()
    file.writeText("2")
    readFile(keepOpen = false)
  },
  "invalidDescriptor" to {
    readFile()
    channels.single().close()
    val duringFailure = readFile()
    timeMs += 400
    listOf(duringFailure, readFile())
  },
  "deniedOpenCount" to {
    isDenying = true
    pollUntil(60_000)
    readFile(keepOpen = false)
    openTimesMs.size
  },
  "temporaryDenial" to {
    readFile(keepOpen = false)
    isDenying = true
    pollUntil(1000)
    isDenying = false
    pollUntil(9000)
    readFile()
  },
  "besideBlockedOpen" to { readBesideBlockedOpen() },
  "matchesSysfs" to {
    val path = "/sys/devices/system/cpu/present"
    reader.readFiles(listOf(path, path), true) == List(2) { File(path).readText() }
  },
  "procfsLineCount" to { reader.readFiles(listOf("/proc/cpuinfo"), true).single()?.lines()?.size },
  "procfsChanges" to {
    val first = reader.readFiles(listOf("/proc/uptime"), true)
    Thread.sleep(50)
    first != reader.readFiles(listOf("/proc/uptime"), true)
  },
)

/** Prints one "name, tab, result" line per scenario. The argument is a directory for temporary files. */
fun main(arguments: Array<String>) {
  for ((name, runScenario) in SCENARIOS) {
    val file = File(arguments[0], "$name.txt").apply { writeText("1") }
    println("$name\t${ReaderFixture(file).runScenario()}")
  }
}
