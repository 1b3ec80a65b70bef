// React Native's own Hermes lets some 20 MB of garbage gather before a full collection, which is
// a third of what iOS allows a keyboard. Only C++ can set it up otherwise.

#include "SmallHeapRuntime.h"

#include <hermes/hermes.h>
#include <react/runtime/JSRuntimeFactory.h>

namespace {

namespace react = facebook::react;

// The Hermes benchmark reads these two.
constexpr unsigned kInitialHeapMiB = 4;
/// The share of the heap that is live when the next full collection is due. The default is half.
constexpr double kOccupancy = 0.8;

class SmallHeapRuntimeFactory final : public react::JSRuntimeFactory {
 public:
  std::unique_ptr<react::JSRuntime> createJSRuntime(
      std::shared_ptr<react::MessageQueueThread>) noexcept override {
    const auto heap = hermes::vm::GCConfig::Builder()
                          .withInitHeapSize(kInitialHeapMiB << 20)
                          .withOccupancyTarget(kOccupancy)
                          .build();
    const auto config =
        hermes::vm::RuntimeConfig::Builder().withGCConfig(heap).withMicrotaskQueue(true).build();
    return std::make_unique<react::JSIRuntimeHolder>(facebook::hermes::makeHermesRuntime(config));
  }
};

}  // namespace

void *createSmallHeapRuntimeFactory() {
  // React Native owns it from here on, and deletes it as this type.
  return static_cast<react::JSRuntimeFactory *>(new SmallHeapRuntimeFactory());
}
