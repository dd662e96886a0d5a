// Takes the place of the library's JSI layer, for the nodes that the sampler uses. Each function
// queues the same events as the host object in common/cpp/audioapi/HostObjects that it replaces.
#include <audioapi/core/AudioParam.h>
#include <audioapi/core/effects/BiquadFilterNode.h>
#include <audioapi/core/effects/ConvolverNode.h>
#include <audioapi/core/effects/DelayNode.h>
#include <audioapi/core/effects/GainNode.h>
#include <audioapi/core/effects/StereoPannerNode.h>
#include <audioapi/core/effects/WaveShaperNode.h>
#include <audioapi/core/sources/AudioBufferSourceNode.h>
#include <audioapi/core/sources/ConstantSourceNode.h>
#include <audioapi/core/utils/AudioDecoding.h>
#include <audioapi/dsp/Convolver.h>
#include <audioapi/types/NodeOptions.h>

#include <future>
#include <stdexcept>

#include "ManualContext.h"
#include "bindFunction.h"

using namespace audioapi;
using std::make_shared;
using std::shared_ptr;

using Context = shared_ptr<ManualContext>;
using Node = shared_ptr<AudioNode>;
using Param = shared_ptr<AudioParam>;
using Buffer = shared_ptr<AudioBuffer>;
using Source = shared_ptr<AudioScheduledSourceNode>;
using BufferSource = shared_ptr<AudioBufferSourceNode>;
using Filter = shared_ptr<BiquadFilterNode>;

#define BIND(name, ...) binding::bindFunction(env, exports, #name, __VA_ARGS__)

static void bindContext(napi_env env, napi_value exports) {
  BIND(createContext, [](float sampleRate) {
    auto context = make_shared<ManualContext>(sampleRate);
    context->initialize();
    return context;
  });
  BIND(setRunning, [](Context context, bool isRunning) {
    context->processAudioEvents();
    context->isRunning = isRunning;
  });
  BIND(render, [](Context context, std::span<float> left, std::span<float> right) {
    context->render(left, right);
  });
  BIND(getDestination, [](Context context) { return context->getDestination(); });
  BIND(countNodes, [](Context context) { return context->countNodes(); });
  BIND(countActiveSources, [](Context context) { return context->countActiveSources(); });
  BIND(countDroppedEvents, [](Context context) { return context->droppedEventCount; });
}

static void bindBuffers(napi_env env, napi_value exports) {
  BIND(createBuffer, [](int channelCount, size_t frameCount, float sampleRate) {
    return make_shared<AudioBuffer>(frameCount, channelCount, sampleRate);
  });
  BIND(startDecoding, [](std::string path) {
    return make_shared<std::future<Buffer>>(std::async(std::launch::async, [path] {
      auto result = audiodecoding::decodeWithFilePath(path, 0);
      if (result.is_err()) {
        throw std::runtime_error(path + ": " + result.unwrap_err());
      }
      return Buffer(result.unwrap());
    }));
  });
  BIND(finishDecoding, [](shared_ptr<std::future<Buffer>> decoding) { return decoding->get(); });
  BIND(getChannelCount, [](Buffer buffer) { return buffer->getNumberOfChannels(); });
  BIND(getChannelData, [](Buffer buffer, size_t channel) {
    return binding::SharedFrames{buffer->getChannel(channel)->span(), buffer};
  });
}

static void bindParams(napi_env env, napi_value exports) {
  BIND(getValue, [](Param param) { return param->getValue(); });
  BIND(setValue, [](Context context, Param param, float value) {
    context->enqueue([=] { param->setValue(value); });
  });
  BIND(setValueAtTime, [](Context context, Param param, float value, double time) {
    context->enqueue([=] { param->setValueAtTime(value, time); });
  });
  BIND(linearRampToValueAtTime, [](Context context, Param param, float value, double time) {
    context->enqueue([=] { param->linearRampToValueAtTime(value, time); });
  });
  BIND(setTargetAtTime, [](Context context, Param param, float target, double time, double timeConstant) {
    context->enqueue([=] { param->setTargetAtTime(target, time, timeConstant); });
  });
  BIND(cancelScheduledValues, [](Context context, Param param, double time) {
    context->enqueue([=] { param->cancelScheduledValues(time); });
  });
}

static void bindConnections(napi_env env, napi_value exports) {
  BIND(connectNode, [](Node from, Node to) { from->connect(to); });
  BIND(connectParam, [](Node from, Param to) { from->connect(to); });
  BIND(disconnectNode, [](Node from, Node to) { from->disconnect(to); });
  BIND(disconnectAll, [](Node from) { from->disconnect(); });
}

static void bindSources(napi_env env, napi_value exports) {
  BIND(createConstantSource, [](Context context) {
    return context->track(context->createConstantSource({}));
  });
  BIND(getOffset, [](shared_ptr<ConstantSourceNode> node) { return node->getOffsetParam(); });
  BIND(createBufferSource, [](Context context) {
    return context->track(context->createBufferSource(AudioBufferSourceOptions({})));
  });
  BIND(getSourceDetune, [](BufferSource node) { return node->getDetuneParam(); });
  BIND(getPlaybackRate, [](BufferSource node) { return node->getPlaybackRateParam(); });
  BIND(setSourceBuffer, [](Context context, BufferSource node, Buffer buffer) {
    auto block = make_shared<DSPAudioBuffer>(
        RENDER_QUANTUM_SIZE, buffer->getNumberOfChannels(), context->getSampleRate());
    context->enqueue([=] { node->setBuffer(buffer, block); });
  });
  BIND(setLoop, [](Context context, BufferSource node, bool isLooping) {
    context->enqueue([=] { node->setLoop(isLooping); });
  });
  BIND(setLoopStart, [](Context context, BufferSource node, double time) {
    context->enqueue([=] { node->setLoopStart(time); });
  });
  BIND(setLoopEnd, [](Context context, BufferSource node, double time) {
    context->enqueue([=] { node->setLoopEnd(time); });
  });
  BIND(start, [](Context context, Source node, double time) {
    context->enqueue([=] { node->start(time); });
  });
  BIND(stop, [](Context context, Source node, double time) {
    context->enqueue([=] { node->stop(time); });
  });
}

static void setImpulse(Context context, shared_ptr<ConvolverNode> node, Buffer impulse, bool normalize) {
  auto convolvers = make_shared<std::vector<std::unique_ptr<Convolver>>>();
  for (size_t channel = 0; channel < impulse->getNumberOfChannels(); channel++) {
    convolvers->push_back(std::make_unique<Convolver>());
    convolvers->back()->init(RENDER_QUANTUM_SIZE, *impulse->getChannel(channel), impulse->getSize());
  }
  const float sampleRate = impulse->getSampleRate();
  const float scale = normalize ? node->calculateNormalizationScale(impulse) : 1.0f;
  context->enqueue([=] {
    node->setBuffer(
        impulse,
        std::move(*convolvers),
        make_shared<ThreadPool>(4),
        make_shared<DSPAudioBuffer>(RENDER_QUANTUM_SIZE * 2, node->getChannelCount(), sampleRate),
        make_shared<DSPAudioBuffer>(RENDER_QUANTUM_SIZE, impulse->getNumberOfChannels(), sampleRate),
        scale);
  });
}

static void bindEffects(napi_env env, napi_value exports) {
  BIND(createGain, [](Context context, bool isBus) {
    GainOptions options;
    options.channelCountMode = isBus ? ChannelCountMode::EXPLICIT : ChannelCountMode::MAX;
    return context->track(context->createGain(options));
  });
  BIND(getGain, [](shared_ptr<GainNode> node) { return node->getGainParam(); });
  BIND(createFilter, [](Context context) { return context->track(context->createBiquadFilter({})); });
  BIND(getFilterFrequency, [](Filter node) { return node->getFrequencyParam(); });
  BIND(getFilterDetune, [](Filter node) { return node->getDetuneParam(); });
  BIND(getFilterQ, [](Filter node) { return node->getQParam(); });
  BIND(getFilterGain, [](Filter node) { return node->getGainParam(); });
  BIND(createPanner, [](Context context) { return context->track(context->createStereoPanner({})); });
  BIND(getPan, [](shared_ptr<StereoPannerNode> node) { return node->getPanParam(); });
  BIND(createDelay, [](Context context, float maxDelayTime) {
    DelayOptions options;
    options.maxDelayTime = maxDelayTime;
    return context->track(context->createDelay(options));
  });
  BIND(getDelayTime, [](shared_ptr<DelayNode> node) { return node->getDelayTimeParam(); });
  BIND(createConvolver, [](Context context) { return context->track(context->createConvolver({})); });
  BIND(setImpulse, [](Context context, shared_ptr<ConvolverNode> node, Buffer impulse, bool normalize) {
    setImpulse(context, node, impulse, normalize);
  });
  BIND(createWaveShaper, [](Context context) { return context->track(context->createWaveShaper({})); });
  BIND(setCurve, [](Context context, shared_ptr<WaveShaperNode> node, std::span<float> points) {
    auto curve = make_shared<AudioArray>(points.data(), points.size());
    context->enqueue([=] { node->setCurve(curve); });
  });
}

NAPI_MODULE_INIT() {
  bindContext(env, exports);
  bindBuffers(env, exports);
  bindParams(env, exports);
  bindConnections(env, exports);
  bindSources(env, exports);
  bindEffects(env, exports);
  return exports;
}
