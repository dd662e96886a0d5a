#pragma once

#include <audioapi/core/BaseAudioContext.h>
#include <audioapi/core/destinations/AudioDestinationNode.h>
#include <audioapi/core/sources/AudioScheduledSourceNode.h>
#include <audioapi/core/utils/Constants.h>

#include <algorithm>
#include <memory>
#include <span>
#include <vector>

/// A context that renders when asked. Like a phone's, it queues changes while it is running.
class ManualContext : public audioapi::BaseAudioContext {
 public:
  explicit ManualContext(float sampleRate)
      : BaseAudioContext(sampleRate, nullptr, RuntimeRegistry{}),
        block_(std::make_shared<audioapi::DSPAudioBuffer>(audioapi::RENDER_QUANTUM_SIZE, 2, sampleRate)) {}

  bool isRunning = false;
  /// Events that overflowed the library's queue. The JSI layer does not report them.
  size_t droppedEventCount = 0;

  template <typename Change>
  void enqueue(Change change) {
    if (!scheduleAudioEvent([change](BaseAudioContext &) { change(); })) {
      droppedEventCount++;
    }
  }

  /// Both spans hold the same whole number of render quanta.
  void render(std::span<float> left, std::span<float> right) {
    for (size_t offset = 0; offset < left.size(); offset += audioapi::RENDER_QUANTUM_SIZE) {
      destination_->renderAudio(block_, audioapi::RENDER_QUANTUM_SIZE);
      std::ranges::copy(block_->getChannel(0)->span(), left.begin() + offset);
      std::ranges::copy(block_->getChannel(1)->span(), right.begin() + offset);
    }
  }

  template <typename Node>
  std::shared_ptr<Node> track(std::shared_ptr<Node> node) {
    nodes_.push_back(node);
    return node;
  }

  /// Nodes that the library has not destroyed.
  size_t countNodes() {
    std::erase_if(nodes_, [](const auto &node) { return node.expired(); });
    return nodes_.size();
  }

  /// Sources that are playing or waiting to start.
  size_t countActiveSources() const {
    return std::ranges::count_if(nodes_, [](const auto &node) {
      const auto source = std::dynamic_pointer_cast<audioapi::AudioScheduledSourceNode>(node.lock());
      return source && (source->isScheduled() || source->isPlaying());
    });
  }

 private:
  bool isDriverRunning() const override {
    return isRunning;
  }

  std::shared_ptr<audioapi::DSPAudioBuffer> block_;
  std::vector<std::weak_ptr<audioapi::AudioNode>> nodes_;
};
