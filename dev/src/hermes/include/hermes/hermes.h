// Stands in for the header of Hermes, which CocoaPods downloads and npm does not have.
#pragma once

#include <jsi/jsi.h>

namespace hermes::vm {

struct GCConfig {
  struct Builder {
    Builder &withInitHeapSize(uint32_t);
    Builder &withOccupancyTarget(double);
    GCConfig build();
  };
};

struct RuntimeConfig {
  struct Builder {
    Builder &withGCConfig(GCConfig);
    Builder &withMicrotaskQueue(bool);
    RuntimeConfig build();
  };
};

}  // namespace hermes::vm

namespace facebook::hermes {

class HermesRuntime : public jsi::Runtime {};

std::unique_ptr<HermesRuntime> makeHermesRuntime(const ::hermes::vm::RuntimeConfig &);

}  // namespace facebook::hermes
