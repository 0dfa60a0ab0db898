/* Usage: encode_mp3 <sample_rate> <bitrate_kbps> < interleaved float PCM > MP3 frames */
#include <stdio.h>
#include <stdlib.h>

#include "mp3_stream.h"

enum { BLOCK_BYTES = 65536 * 8 };

static int write_output(const mp3_stream *stream, int status) {
  return status >= 0 && fwrite(mp3_stream_get_output(stream), 1, (size_t)status, stdout) == (size_t)status;
}

int main(int argument_count, char **arguments) {
  /* Offset by one byte, because the bindings do not guarantee alignment. */
  static uint8_t storage[BLOCK_BYTES + 1];
  uint8_t *pcm = storage + 1;
  mp3_stream *stream = argument_count == 3 ? mp3_stream_open(atoi(arguments[1]), atoi(arguments[2])) : NULL;
  if (!stream) return 2;
  int is_successful = 1;
  for (size_t byte_count; is_successful && (byte_count = fread(pcm, 1, BLOCK_BYTES, stdin)) > 0;) {
    is_successful = write_output(stream, mp3_stream_encode(stream, pcm, byte_count));
  }
  is_successful = is_successful && write_output(stream, mp3_stream_flush(stream));
  mp3_stream_close(stream);
  return is_successful ? 0 : 1;
}
