# Builds react-native-audio-api's C++ core, as npm installs and patches it, into a Node-API addon.
cmake_minimum_required(VERSION 3.19)
project(audio_core C CXX)

set(CMAKE_CXX_STANDARD 20)
set(NODE_MODULES ${CMAKE_CURRENT_SOURCE_DIR}/../../../node_modules)
set(LIBRARY_ROOT ${NODE_MODULES}/react-native-audio-api/common/cpp)

set(LIBRARY_SOURCES
  core/AudioNode.cpp
  core/AudioParam.cpp
  core/BaseAudioContext.cpp
  core/destinations/AudioDestinationNode.cpp
  core/effects/BiquadFilterNode.cpp
  core/effects/ConvolverNode.cpp
  core/effects/DelayNode.cpp
  core/effects/GainNode.cpp
  core/effects/StereoPannerNode.cpp
  core/effects/WaveShaperNode.cpp
  core/sources/AudioBufferBaseSourceNode.cpp
  core/sources/AudioBufferSourceNode.cpp
  core/sources/AudioFileSourceNode.cpp
  core/sources/AudioScheduledSourceNode.cpp
  core/sources/ConstantSourceNode.cpp
  core/sources/MediaElementAudioSourceNode.cpp
  core/utils/AudioDecoding.cpp
  core/utils/AudioGraphManager.cpp
  core/utils/buffer/BufferProcessorBase.cpp
  core/utils/buffer/SingleBufferProcessor.cpp
  core/utils/decoding/SeekDecoderDaemon.cpp
  core/utils/param/ParamRenderQueue.cpp
  dsp/Convolver.cpp
  dsp/FFT.cpp
  dsp/VectorMath.cpp
  dsp/WaveShaper.cpp
  dsp/WsolaTimeStretcher.cpp
  dsp/r8brain/fft/pffft_double.c
  libs/miniaudio/MiniAudioDecoding.cpp
  libs/miniaudio/decoders/libopus/miniaudio_libopus.c
  libs/miniaudio/decoders/libvorbis/miniaudio_libvorbis.c
  libs/pffft/pffft.c
  utils/MiniaudioImplementation.cpp
  utils/events/BufferingStateDispatcher.cpp
  utils/events/PositionChangedDispatcher.cpp
)
list(TRANSFORM LIBRARY_SOURCES PREPEND ${LIBRARY_ROOT}/audioapi/)

# The library's test build, which leaves out the phones' drivers, needs one macro from GoogleTest.
file(CONFIGURE OUTPUT include/gtest/gtest_prod.h CONTENT "#define FRIEND_TEST(suite, name)\n")

add_library(audio_core MODULE addon.cpp ${LIBRARY_SOURCES})
set_target_properties(audio_core PROPERTIES PREFIX "" SUFFIX ".node")
target_include_directories(audio_core SYSTEM PRIVATE
  ${LIBRARY_ROOT}
  ${LIBRARY_ROOT}/audioapi/external/include
  ${NODE_MODULES}/react-native/ReactCommon/callinvoker
  ${NODE_MODULES}/react-native/ReactCommon/jsi
  ${NODE_INCLUDE_DIRECTORY}
  ${CMAKE_CURRENT_BINARY_DIR}/include
)
target_compile_definitions(audio_core PRIVATE
  NDEBUG RN_AUDIO_API_TEST=1 RN_AUDIO_API_FFMPEG_DISABLED=1 MA_NO_LIBOPUS MA_NO_DEVICE_IO
)
if(CMAKE_SYSTEM_PROCESSOR STREQUAL "x86_64")
  target_compile_definitions(audio_core PRIVATE HAVE_X86_SSE2=1)
elseif(CMAKE_SYSTEM_PROCESSOR STREQUAL "aarch64")
  target_compile_definitions(audio_core PRIVATE HAVE_ARM_NEON_INTRINSICS=1)
endif()

# -fcx-limited-range lets the convolver's loop vectorise, as its NEON path does on phones.
# Unused sections are dropped, so the nodes that the sampler does not use need not be compiled.
target_compile_options(audio_core PRIVATE
  -O3 -w -include stdint.h -fcx-limited-range -ffunction-sections -fdata-sections -fvisibility=hidden
)
target_link_options(audio_core PRIVATE -Wl,--gc-sections)
target_link_libraries(audio_core PRIVATE vorbisfile pthread)
