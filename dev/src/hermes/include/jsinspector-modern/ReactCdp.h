// Stands in for React Native's debugger, which needs Folly. npm does not have that.
#pragma once

#include <optional>

namespace facebook::react::jsinspector_modern {

class RuntimeTargetDelegate {};
class FallbackRuntimeTargetDelegate {};

}  // namespace facebook::react::jsinspector_modern
