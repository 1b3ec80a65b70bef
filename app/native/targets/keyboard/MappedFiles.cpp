// Hands JavaScript a file as an ArrayBuffer with no copy, which only C++ can do. iOS does not count
// mapped pages as the keyboard's memory, and a copy of the dictionary would take a fifth of that.

#include <ReactCommon/CxxTurboModuleUtils.h>
#include <ReactCommon/TurboModule.h>
#include <fcntl.h>
#include <sys/mman.h>
#include <unistd.h>

namespace {

using namespace facebook;

class MappedFile final : public jsi::MutableBuffer {
 public:
  explicit MappedFile(const std::string &path) {
    const int file = open(path.c_str(), O_RDONLY);
    if (file < 0) throw std::runtime_error("Cannot open " + path);
    size_ = static_cast<size_t>(lseek(file, 0, SEEK_END));
    bytes_ = mmap(nullptr, size_, PROT_READ | PROT_WRITE, MAP_PRIVATE, file, 0);
    close(file);
    if (bytes_ == MAP_FAILED) throw std::runtime_error("Cannot map " + path);
  }

  ~MappedFile() override { munmap(bytes_, size_); }

  size_t size() const override { return size_; }

  uint8_t *data() override { return static_cast<uint8_t *>(bytes_); }

 private:
  void *bytes_;
  size_t size_;
};

class MappedFiles final : public react::TurboModule {
 public:
  static constexpr auto kName = "JackdawMappedFiles";

  explicit MappedFiles(std::shared_ptr<react::CallInvoker> invoker)
      : TurboModule(kName, std::move(invoker)) {
    methodMap_["map"] = MethodMetadata{1, map};
  }

 private:
  static jsi::Value map(jsi::Runtime &runtime, TurboModule &, const jsi::Value *arguments, size_t) {
    const auto path = arguments[0].asString(runtime).utf8(runtime);
    return jsi::ArrayBuffer(runtime, std::make_shared<MappedFile>(path));
  }
};

__attribute__((constructor)) void registerAtLaunch() {
  react::registerCxxModuleToGlobalModuleMap(MappedFiles::kName, [](auto invoker) {
    return std::make_shared<MappedFiles>(std::move(invoker));
  });
}

}  // namespace
