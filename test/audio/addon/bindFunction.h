// Exposes plain C++ lambdas through Node-API, converting their arguments and results.
#pragma once

#include <node_api.h>

#include <memory>
#include <span>
#include <string>
#include <type_traits>
#include <utility>

namespace binding {

/// A JavaScript handle owns one of these until it is garbage collected, as a JSI host object does.
using Owner = std::shared_ptr<void>;

template <typename Value>
Value fromJavaScript(napi_env env, napi_value value) {
  if constexpr (std::is_same_v<Value, bool>) {
    bool result = false;
    napi_get_value_bool(env, value, &result);
    return result;
  } else if constexpr (std::is_arithmetic_v<Value>) {
    double result = 0;
    napi_get_value_double(env, value, &result);
    return static_cast<Value>(result);
  } else if constexpr (std::is_same_v<Value, std::string>) {
    size_t length = 0;
    napi_get_value_string_utf8(env, value, nullptr, 0, &length);
    std::string result(length, '\0');
    napi_get_value_string_utf8(env, value, result.data(), length + 1, nullptr);
    return result;
  } else if constexpr (std::is_same_v<Value, std::span<float>>) {
    size_t length = 0;
    void *data = nullptr;
    napi_get_typedarray_info(env, value, nullptr, &length, &data, nullptr, nullptr);
    return {static_cast<float *>(data), length};
  } else {
    // Every node class has AudioNode as its first base, so a handle serves as either type.
    void *owner = nullptr;
    napi_get_value_external(env, value, &owner);
    return std::static_pointer_cast<typename Value::element_type>(*static_cast<Owner *>(owner));
  }
}

inline void deleteOwner(napi_env, void *, void *owner) {
  delete static_cast<Owner *>(owner);
}

/// Memory that JavaScript sees as an ArrayBuffer, without a copy.
struct SharedFrames {
  std::span<float> frames;
  Owner owner;
};

template <typename Value>
napi_value toJavaScript(napi_env env, Value value) {
  napi_value result = nullptr;
  if constexpr (std::is_arithmetic_v<Value>) {
    napi_create_double(env, static_cast<double>(value), &result);
  } else if constexpr (std::is_same_v<Value, SharedFrames>) {
    napi_create_external_arraybuffer(
        env, value.frames.data(), value.frames.size_bytes(), deleteOwner, new Owner(value.owner), &result);
  } else {
    auto *owner = new Owner(std::move(value));
    napi_create_external(env, owner, deleteOwner, owner, &result);
  }
  return result;
}

template <typename Function, typename Result, typename... Arguments>
napi_value callFunction(napi_env env, napi_callback_info info, Result (*)(Arguments...)) {
  size_t argumentCount = sizeof...(Arguments);
  napi_value values[sizeof...(Arguments) + 1];
  napi_get_cb_info(env, info, &argumentCount, values, nullptr, nullptr);
  const auto call = [&]<size_t... Index>(std::index_sequence<Index...>) {
    return Function{}(fromJavaScript<Arguments>(env, values[Index])...);
  };
  try {
    if constexpr (std::is_void_v<Result>) {
      call(std::index_sequence_for<Arguments...>{});
    } else {
      return toJavaScript(env, call(std::index_sequence_for<Arguments...>{}));
    }
  } catch (const std::exception &error) {
    napi_throw_error(env, nullptr, error.what());
  }
  return nullptr;
}

/// `Function` is the type of a lambda without captures.
template <typename Function>
void bindFunction(napi_env env, napi_value exports, const char *name, Function) {
  const napi_callback callback = [](napi_env callEnv, napi_callback_info info) {
    return callFunction<Function>(callEnv, info, +Function{});
  };
  napi_value function = nullptr;
  napi_create_function(env, name, NAPI_AUTO_LENGTH, callback, nullptr, &function);
  napi_set_named_property(env, exports, name, function);
}

} // namespace binding
